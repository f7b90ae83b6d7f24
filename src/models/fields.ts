import * as v from 'valibot';
import { isClockTime } from './dates/clock-time';
import { isIsoDate, WEEKDAYS } from './dates/iso-date';

export const idField = v.pipe(v.string(), v.nonEmpty());
export const dateField = v.custom<string>(isIsoDate);
export const timeField = v.custom<string>(isClockTime);
export const weekdayField = v.picklist(WEEKDAYS);
export const colorField = v.pipe(v.string(), v.hexColor());

export type Bounds = { min: number; max: number };

export const numberField = ({ min, max }: Bounds): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const wholeNumberField = (bounds: Bounds): v.GenericSchema<number> =>
  v.pipe(numberField(bounds), v.integer());

/** Other programs write `null` where we leave a key out. */
export const optionalField = <Value>(
  field: v.GenericSchema<unknown, Value>,
): v.OptionalSchema<v.GenericSchema<unknown, Value | undefined>, undefined> =>
  v.optional(
    v.pipe(
      v.nullable(field),
      v.transform((value) => value ?? undefined),
    ),
  );
