import type { AmpSettings } from '@/domain/settings/ampSettings';
import { isSettingKey } from '@/domain/settings/definitions';
import { satisfiesSubsonicRule } from '@/domain/settings/subsonicRule';
import { isValidSettingValue } from '@/domain/settings/validation';
import type { Command } from '@/link/protocol';

import { type AmplifierProfile, FACTORY_EQ } from './amplifierProfiles';
import { createFailure, createSuccess, type ReplyBody } from './replyBody';

export interface FakeAmplifier {
  profile: AmplifierProfile;
  getSettings: () => AmpSettings;
  /** Changes settings without a command, as the infrared remote does. */
  changeSettings: (changes: AmpSettings) => void;
  executeCommand: (command: Omit<Command, 'seq'>) => ReplyBody;
}

export function createFakeAmplifier(profile: AmplifierProfile): FakeAmplifier {
  const { inputs, factorySettings, initialOverrides } = profile;
  let settings = { ...factorySettings, ...initialOverrides };

  function getValue(key: string): ReplyBody {
    if (key === 'capabilities') return createSuccess({ inputs, factoryEq: FACTORY_EQ });
    if (key === 'settings') return createSuccess(settings);
    if (isSettingKey(key) && key in settings) return createSuccess(settings[key]);
    return createFailure('unknown_key');
  }

  function setValue(key: string, value: unknown): ReplyBody {
    if (!isSettingKey(key) || !(key in settings)) return createFailure('unknown_key');
    if (!isValidSettingValue(key, value, inputs)) return createFailure('invalid_value');
    const nextSettings = { ...settings, [key]: value };
    if (!satisfiesSubsonicRule(nextSettings)) return createFailure('invalid_value');
    settings = nextSettings;
    return createSuccess();
  }

  function resetSettings(key: string): ReplyBody {
    if (key !== 'amp') return createFailure('unknown_key');
    settings = factorySettings;
    return createSuccess();
  }

  return {
    profile,
    getSettings: () => settings,
    changeSettings(changes) {
      settings = { ...settings, ...changes };
    },
    executeCommand({ op, key, value }) {
      if (op === 'get') return getValue(key);
      return op === 'set' ? setValue(key, value) : resetSettings(key);
    },
  };
}
