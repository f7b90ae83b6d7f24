import type { ChangeSet } from '@/models/changes/change-set';
import type { Employee } from '@/models/employees/employee-schema';
import {
  nameFault,
  readTypedContract,
  toTypedContract,
  type TypedContract,
} from '@/models/employees/typed-contract';
import type { Formatters } from '@/models/locale/formatters';
import { payTermsOf, withPremiumsOf } from '@/models/pay/pay-terms';
import { readTypedPay, toTypedPay, type TypedPay } from '@/models/pay/typed-pay';

export type EmployeeDraft = Pick<Employee, 'name' | 'colorHex'> & {
  contract: TypedContract;
  pay: TypedPay;
  currency: string;
  sharesPremiums: boolean;
};

export const draftOf = (employee: Employee, format: Formatters): EmployeeDraft => ({
  name: employee.name,
  colorHex: employee.colorHex,
  contract: toTypedContract(employee, format.typedNumber),
  pay: toTypedPay(payTermsOf(employee), format.typedNumber),
  currency: format.locale.currency,
  sharesPremiums: false,
});

/** Nothing while a field is not valid. */
export function changesOf(
  draft: EmployeeDraft,
  employee: Employee,
  everyone: readonly Employee[],
): ChangeSet | undefined {
  const contract = readTypedContract(draft.contract);
  if (!contract || nameFault(draft.name, employee, everyone)) return undefined;
  const edited = { ...employee, ...contract, name: draft.name.trim(), colorHex: draft.colorHex };

  // Without a rate the other pay fields are hidden, so they stay as they were saved.
  if (draft.pay.rates.length === 0) {
    const unpaid = edited.pay ? { ...edited, pay: { ...edited.pay, rates: [] } } : edited;
    return { add: [], remove: [], employees: [unpaid] };
  }

  const pay = readTypedPay(draft.pay);
  if (!pay) return undefined;
  const colleagues = draft.sharesPremiums
    ? everyone.filter(({ id, archived }) => id !== employee.id && !archived)
    : [];
  return {
    add: [],
    remove: [],
    employees: [{ ...edited, pay }, ...colleagues.map((colleague) => withPremiumsOf(pay, colleague))],
    // Saved even when it is the device's, so that the rates keep their meaning on another phone.
    settings: { currency: draft.currency },
  };
}
