import { CheckRow, type CheckRowProps } from './CheckRow';
import { Toggle } from './Toggle';

/** The whole row is the switch. */
export function SwitchRow(props: Omit<CheckRowProps, 'role'>) {
  return (
    <CheckRow
      {...props}
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.detail}
      trailing={<Toggle isOn={props.isOn} />}
    />
  );
}
