import type { UseFormReturn } from 'react-hook-form';

import type { AdjustmentFormOutput, AdjustmentFormValues } from '@/core/regatta/adjustmentForm';

export interface AdjustmentFormProps {
  form: UseFormReturn<AdjustmentFormValues, unknown, AdjustmentFormOutput>;
}
