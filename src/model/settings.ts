export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export const TRASH_DAY_CHOICES = [7, 30, 60] as const;

export interface Settings {
  theme: (typeof THEME_CHOICES)[number];
  /** Empty for the system's default voice. */
  ttsVoice: string;
  ttsRate: number;
  trashDays: (typeof TRASH_DAY_CHOICES)[number];
  defaultFolderId: string | null;
}

export const FACTORY_SETTINGS: Settings = {
  theme: 'system',
  ttsVoice: '',
  ttsRate: 1,
  trashDays: 30,
  defaultFolderId: null,
};
