export interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}
