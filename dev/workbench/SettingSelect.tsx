import {useAtomValue} from 'jotai';

import type {SimulatorSettings} from '../simulator/settings';
import {settingsAtom, updateSettings} from '../simulator/state';

interface SettingSelectProps<Name extends keyof SimulatorSettings> {
  name: Name;
  label: string;
  options: readonly {value: SimulatorSettings[Name]; label: string}[];
}

export default function SettingSelect<Name extends keyof SimulatorSettings>({
  name,
  label,
  options,
}: SettingSelectProps<Name>) {
  const settings = useAtomValue(settingsAtom);

  return (
    <label>
      {label}
      <select
        value={String(settings[name])}
        onChange={({target}) =>
          updateSettings({[name]: options[target.selectedIndex].value})
        }>
        {options.map(option => (
          <option key={option.label} value={String(option.value)}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
