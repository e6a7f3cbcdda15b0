import { type AppLanguage, appLanguageAmong } from '@clicker/core/languages';
import type { Device } from '../../device/device';
import { i18n } from '../../i18n/i18n';

const KEY = 'language';

type LanguageDevice = Pick<Device, 'secrets' | 'languages'>;

/** Null until someone chooses one on this phone. */
export async function readChosenLanguage({ secrets }: LanguageDevice): Promise<AppLanguage | null> {
  const chosen = await secrets.get(KEY);
  return chosen === null ? null : appLanguageAmong([chosen]);
}

/** Puts the app in the chosen language, or else the phone's. */
export async function applyLanguage(device: LanguageDevice): Promise<void> {
  const language = (await readChosenLanguage(device)) ?? appLanguageAmong(device.languages());
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

export async function chooseLanguage(
  device: LanguageDevice,
  language: AppLanguage | null,
): Promise<void> {
  await (language === null ? device.secrets.remove(KEY) : device.secrets.set(KEY, language));
  await applyLanguage(device);
}
