import { format as formatDate } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conditions, RunParameters } from '@/types/parameters';
import type { Units } from '@/types/preferences';
import { findBallMaterial } from '@/utils/physics/balls';
import { isBuiltInLiquidId } from '@/utils/physics/liquids';
import { getLatinDigitLocale } from '@/utils/units/numberFormat';

import { createQuantityFormat, type QuantityFormat } from './quantityFormat';
import { useUnits } from './UnitsProvider';

/** Dates are ISO 8601 strings. */
export interface Format extends QuantityFormat {
  date(isoDate: string): string;
  dateTime(isoDate: string): string;
  /** The time for today, "Yesterday", or the date, which omits the current year. */
  relativeDate(isoDate: string): string;
  liquidName(conditions: Conditions): string;
  runTitle(conditions: Conditions): string;
  ball(params: RunParameters): string;
}

const ENGLISH_PATTERNS = { date: 'PP', time: 'p', dateTime: 'PPp' };
/** date-fns gives Chinese a 12-hour clock, but mainland China writes 24 hours. */
const DATE_STYLES = {
  british: { locale: enGB, patterns: { ...ENGLISH_PATTERNS, day: 'd MMM' } },
  american: { locale: enUS, patterns: { ...ENGLISH_PATTERNS, day: 'MMM d' } },
  chinese: { locale: zhCN, patterns: { date: 'PPP', time: 'HH:mm', dateTime: 'PPP HH:mm', day: 'M月d日' } },
};

const deviceLocale = getLocales()[0].languageTag;

function createFormat(t: TFunction, language: string, units: Units): Format {
  const isChinese = language === 'zh';
  const englishStyle = deviceLocale.startsWith('en-US') ? DATE_STYLES.american : DATE_STYLES.british;
  const { locale, patterns } = isChinese ? DATE_STYLES.chinese : englishStyle;
  const quantities = createQuantityFormat(units, isChinese ? 'zh-CN' : getLatinDigitLocale(deviceLocale));

  function formatIsoDate(isoDate: string, pattern: string): string {
    return formatDate(parseISO(isoDate), pattern, { locale });
  }

  function getLiquidName({ params, liquid }: Conditions): string {
    if (liquid.name !== '') {
      return liquid.name;
    }
    if (isBuiltInLiquidId(params.liquidId)) {
      return t(`liquids.${params.liquidId}`);
    }
    return t(liquid.viscosityPaS === null ? 'unknownLiquid' : 'customLiquid');
  }

  return {
    ...quantities,
    date: (isoDate) => formatIsoDate(isoDate, patterns.date),
    dateTime: (isoDate) => formatIsoDate(isoDate, patterns.dateTime),
    relativeDate: (isoDate) => {
      const date = parseISO(isoDate);
      if (isToday(date)) return formatIsoDate(isoDate, patterns.time);
      if (isYesterday(date)) return t('yesterday');
      return formatIsoDate(isoDate, isThisYear(date) ? patterns.day : patterns.date);
    },
    liquidName: getLiquidName,
    runTitle: (conditions) =>
      t('runTitle', {
        liquid: getLiquidName(conditions),
        temperature: quantities.temperature(conditions.params.tempC),
      }),
    ball: (params) =>
      t('ball', {
        diameter: quantities.trimmed(params.ballDiameterMm, 2),
        material: t(`ballMaterialsShort.${findBallMaterial(params.ballDensityKgM3) ?? 'custom'}`),
      }),
  };
}

/** Formats numbers, quantities, dates and run labels in the user's language and units. */
export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const units = useUnits();
  return useMemo(() => createFormat(t, i18n.language, units), [t, i18n.language, units]);
}
