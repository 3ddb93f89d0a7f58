import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Notice } from '@/components/Notice';
import type { ClassInput } from '@/core/regatta/classes';
import { type ClassFormValues, classRulesSchema } from '@/core/regatta/validation';
import { describeRules } from '@/core/scoring/describeRules';

interface RulesSummaryProps {
  control: Control<ClassFormValues, unknown, ClassInput>;
}

/** Describes the class form's rules in one sentence, while they are valid. */
export function RulesSummary({ control }: RulesSummaryProps): ReactElement | null {
  const rules = classRulesSchema.safeParse(useWatch({ control }));
  return rules.success ? <Notice tone="info" icon="information-outline" message={describeRules(rules.data)} /> : null;
}
