import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n';
import { dayLabel } from '../../i18n/dates';
import { presetOf, presetRange, RANGE_PRESETS, type DayRange } from '../../model/dayRanges';
import { ChoiceSheet } from '../ChoiceSheet';
import { DateField } from '../DateField';
import { FormSheet } from '../FormSheet';
import { SheetRow } from '../SheetRow';

export function rangeLabel({ from, to }: DayRange): string | undefined {
  const preset = presetOf({ from, to }, Date.now());
  if (preset) return i18n.t(`search.presets.${preset}`);
  if (from && to)
    return from === to ? dayLabel(from) : i18n.t('search.range', { from: dayLabel(from), to: dayLabel(to) });
  if (from) return i18n.t('search.rangeFrom', { from: dayLabel(from) });
  return to && i18n.t('search.rangeTo', { to: dayLabel(to) });
}

interface DayRangeChoiceProps {
  range: DayRange;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}

function CustomRange({ range, onChoose, onClose }: DayRangeChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [from, setFrom] = useState(range.from);
  const [to, setTo] = useState(range.to);
  const isBackwards = Boolean(from && to && to < from);
  const apply = (): void => {
    if (isBackwards) return;
    onClose();
    onChoose({ from, to });
  };
  return (
    <FormSheet
      title={t('search.customRange')}
      isEdited={false}
      saveLabel={t('search.apply')}
      onSave={apply}
      onClose={onClose}
    >
      <DateField
        mode="date"
        label={t('search.from')}
        initialValue={range.from}
        isOptional
        onChange={setFrom}
      />
      <DateField
        mode="date"
        label={t('search.to')}
        initialValue={range.to}
        isOptional
        onChange={setTo}
        error={isBackwards ? t('search.rangeBackwards') : undefined}
      />
    </FormSheet>
  );
}

export function DayRangeChoice(props: DayRangeChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [isCustom, setCustom] = useState(false);
  if (isCustom) return <CustomRange {...props} />;
  return (
    <ChoiceSheet
      title={t('search.filters.dates')}
      choices={RANGE_PRESETS.map((value) => ({ value, label: t(`search.presets.${value}`) }))}
      chosen={presetOf(props.range, Date.now())}
      onChoose={(preset) => props.onChoose(presetRange(preset, Date.now()))}
      onClose={props.onClose}
    >
      <SheetRow role="button" label={t('search.customRange')} onPress={() => setCustom(true)} />
    </ChoiceSheet>
  );
}
