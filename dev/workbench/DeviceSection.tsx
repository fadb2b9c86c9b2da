import {useAtomValue} from 'jotai';

import {settingsAtom, updateSettings} from '../simulator/state';
import SettingSelect from './SettingSelect';

const SWITCHES = [
  {name: 'hasGps', label: 'GPS signal'},
  {name: 'hasNetwork', label: 'Network'},
  {name: 'hasSpeech', label: 'Speech'},
  {name: 'hasMapTiles', label: 'Map tiles'},
  {name: 'hasDictation', label: 'Dictation'},
  {name: 'acceptsPermissionPrompt', label: 'Allow if asked'},
] as const;

const PERMISSION_OPTIONS = [
  {value: 'granted', label: 'Granted'},
  {value: 'approximate', label: 'Approximate only'},
  {value: 'denied', label: 'Denied'},
  {value: 'blocked', label: 'Blocked'},
  {value: 'unavailable', label: 'Location off'},
] as const;

const ACCURACY_OPTIONS = [
  {value: 5, label: 'Good, 5 m'},
  {value: 20, label: 'Fair, 20 m'},
  {value: 50, label: 'Poor, 50 m'},
];

export default function DeviceSection() {
  const settings = useAtomValue(settingsAtom);

  return (
    <section>
      <h2>Device</h2>
      <div className="simulator-switches">
        {SWITCHES.map(({name, label}) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              role="switch"
              checked={settings[name]}
              onChange={({target}) => updateSettings({[name]: target.checked})}
            />
          </label>
        ))}
      </div>
      <SettingSelect
        name="permission"
        label="Location permission"
        options={PERMISSION_OPTIONS}
      />
      <SettingSelect
        name="accuracyM"
        label="GPS accuracy"
        options={ACCURACY_OPTIONS}
      />
      <label>
        Microphone hears
        <input
          type="text"
          placeholder="Silence"
          value={settings.dictationText}
          onChange={({target}) => updateSettings({dictationText: target.value})}
        />
      </label>
    </section>
  );
}
