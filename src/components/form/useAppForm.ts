import { createFormHook } from '@tanstack/react-form';

import { AmountField } from './AmountField';
import { ChipsField } from './ChipsField';
import { DateField } from './DateField';
import { DayOfMonthField } from './DayOfMonthField';
import { fieldContext, formContext } from './fieldBinding';
import { SelectField } from './SelectField';
import { TextField, MultilineField } from './TextField';
import { TimeField } from './TimeField';
import { ToggleField } from './ToggleField';

export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    AmountField,
    ChipsField,
    DateField,
    DayOfMonthField,
    MultilineField,
    SelectField,
    TextField,
    TimeField,
    ToggleField,
  },
  formComponents: {},
});
