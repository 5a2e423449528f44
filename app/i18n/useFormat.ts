import { format as formatDate } from 'date-fns/format';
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
  /** The time for today, "Yesterday", or the date. */
  relativeDate(isoDate: string): string;
  liquidName(conditions: Conditions): string;
  runTitle(conditions: Conditions): string;
  ball(params: RunParameters): string;
}

const ENGLISH_DATE_PATTERNS = { date: 'PP', time: 'p', dateTime: 'PPp' };
/** date-fns gives Chinese a 12-hour clock, but mainland China writes 24 hours. */
const CHINESE_DATE_PATTERNS = { date: 'PPP', time: 'HH:mm', dateTime: 'PPP HH:mm' };

const deviceLocale = getLocales()[0].languageTag;

function createFormat(t: TFunction, language: string, units: Units): Format {
  const isChinese = language === 'zh';
  const englishDateLocale = deviceLocale.startsWith('en-US') ? enUS : enGB;
  const patterns = isChinese ? CHINESE_DATE_PATTERNS : ENGLISH_DATE_PATTERNS;
  const quantities = createQuantityFormat(units, isChinese ? 'zh-CN' : getLatinDigitLocale(deviceLocale));

  function formatIsoDate(isoDate: string, pattern: string): string {
    return formatDate(parseISO(isoDate), pattern, { locale: isChinese ? zhCN : englishDateLocale });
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
      return isYesterday(date)
        ? t('yesterday')
        : formatIsoDate(isoDate, isToday(date) ? patterns.time : patterns.date);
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
