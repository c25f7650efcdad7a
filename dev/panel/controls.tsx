import type { ReactNode } from 'react';

import {
  getDeviceState,
  setDeviceState,
  type DeviceState,
} from '../device/deviceState';

type KeyOfType<T> = {
  [K in keyof DeviceState]: T extends DeviceState[K] ? K : never;
}[keyof DeviceState];

export function Section(props: {
  title: string;
  isOpen?: boolean;
  children: ReactNode;
}) {
  return (
    <details open={props.isOpen}>
      <summary>{props.title}</summary>
      <div>{props.children}</div>
    </details>
  );
}

export function Readout(props: { label: string; value: string }) {
  return (
    <label>
      {props.label}
      <output>{props.value}</output>
    </label>
  );
}

/** `options` maps each label to the value that it sets. */
export function StateSelect<K extends keyof DeviceState>(props: {
  label: string;
  name: K;
  options: Record<string, DeviceState[K]>;
}) {
  const { label, name, options } = props;
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find(
          key => options[key] === getDeviceState()[name],
        )}
        onChange={({ target }) =>
          setDeviceState({ [name]: options[target.value] })
        }
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

export function StateCheckbox(props: {
  label: string;
  name: KeyOfType<boolean>;
}) {
  return (
    <label>
      {props.label}
      <input
        type="checkbox"
        checked={getDeviceState()[props.name]}
        onChange={({ target }) =>
          setDeviceState({ [props.name]: target.checked })
        }
      />
    </label>
  );
}

export function TextField(props: {
  label: string;
  value: string;
  rowCount?: number;
  onChange(value: string): void;
}) {
  return (
    <label>
      {props.label}
      <textarea
        rows={props.rowCount ?? 1}
        spellCheck={false}
        value={props.value}
        onChange={({ target }) => props.onChange(target.value)}
      />
    </label>
  );
}
