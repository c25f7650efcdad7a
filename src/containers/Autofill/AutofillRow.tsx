export function AutofillRow() {
  return null;
}
