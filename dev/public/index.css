:root {
  color-scheme: light dark;
  --page: light-dark(#e4e7eb, #24292e);
  --surface: light-dark(#fff, #19191b);
  --fill: light-dark(#ebedf0, #2b2f35);
  --text: light-dark(#0d0d0d, #fff);
  --text-secondary: light-dark(#535f74, #98a1b0);
}

body {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: flex-start;
  justify-content: center;
  margin: 0;
  padding: 20px;
  background: var(--page);
  color: var(--text);
  font: 13px/18px Manrope-Medium;
}

iframe {
  position: sticky;
  top: 20px;
  width: 390px;
  height: 844px;
  border: 8px solid #000;
  border-radius: 52px;
  box-shadow: 0 20px 50px #0004;
}

body:has(option[value='small']:checked) iframe {
  width: 320px;
  height: 568px;
  border-radius: 14px;
}

@media (max-width: 840px) {
  iframe {
    position: static;
  }
}

aside {
  display: grid;
  gap: 8px;
  width: 340px;
}

h1 {
  margin: 4px;
  font: 18px/24px Manrope-Bold;
}

details {
  padding: 0 14px;
  border-radius: 16px;
  background: var(--surface);
}

summary {
  padding: 11px 0;
  font-family: Manrope-Bold;
  cursor: pointer;
}

details > div {
  display: grid;
  gap: 8px;
  padding-bottom: 14px;
}

p {
  margin: 0;
  color: var(--text-secondary);
}

label,
.row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button,
select,
textarea {
  box-sizing: border-box;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}

select,
textarea {
  flex: none;
  width: 176px;
  resize: vertical;
}

input[type='checkbox'] {
  accent-color: #f7c645;
}

button {
  padding: 6px 12px;
  border-radius: 16px;
  font-family: Manrope-SemiBold;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

button.primary {
  background: #f7c645;
  color: #0d0d0d;
}

output,
code {
  color: var(--text);
  font-family: JetBrainsMonoNL-Medium;
}
