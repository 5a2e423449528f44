export type ColorScheme = 'light' | 'dark';

export type Language = 'en' | 'zh';
export type LanguagePreference = 'system' | Language;

export type ViscosityUnit = 'Pa·s' | 'mPa·s' | 'cP';
export type LengthUnit = 'mm' | 'cm' | 'm';

export interface Units {
  viscosityUnit: ViscosityUnit;
  lengthUnit: LengthUnit;
}
