import { Row, type RowProps } from './Row';

export interface CheckRowProps extends Omit<RowProps, 'onPress'> {
  role: 'switch' | 'radio';
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function CheckRow({ isOn, onChange, ...props }: CheckRowProps) {
  return (
    <Row
      {...props}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      // In the browser, Pressable answers Space on buttons only.
      onKeyDown={(event) => {
        if (event.nativeEvent.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onChange(!isOn);
      }}
    />
  );
}
