import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { SideBySide } from '@/design-system/layout';
import type { Option } from '@/design-system/segmented';
import { SelectField } from '@/design-system/select-field';
import { COUNTRIES, needsRegion, placeIn, type Place } from '@/models/holidays/public-holidays';

export function PlaceFields({
  value,
  onChange,
}: {
  value: Place;
  onChange: (place: Place) => void;
}): ReactNode {
  const { t, format } = useWording();
  const { language } = format.locale;
  const collator = new Intl.Collator(language);
  const byLabel = (first: Option<string>, second: Option<string>): number =>
    collator.compare(first.label, second.label);
  const countries = COUNTRIES.map(({ code, names }) => ({ value: code, label: names[language] })).sort(
    byLabel,
  );
  const regions = (COUNTRIES.find(({ code }) => code === value.country)?.regions ?? [])
    .map(({ code, name }) => ({ value: code, label: name }))
    .sort(byLabel);

  return (
    <SideBySide minWidth={170}>
      <SelectField
        label={t('holidays.country')}
        options={countries}
        value={value.country}
        onChange={(country) => onChange(placeIn(country))}
      />
      {regions.length > 0 && (
        <SelectField
          // A native picker that is handed new items may report a choice that the user never made.
          key={value.country}
          label={t('holidays.region')}
          options={
            needsRegion(value.country)
              ? regions
              : [{ value: '', label: t('holidays.nationwide') }, ...regions]
          }
          value={value.region}
          onChange={(region) => onChange({ ...value, region })}
        />
      )}
    </SideBySide>
  );
}
