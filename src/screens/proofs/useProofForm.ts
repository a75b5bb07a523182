import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';

type Texts<Name extends string> = Record<Name, string>;

/**
 * Text fields and what came of them. An outcome shows only beside the very texts that it is about.
 * `faults` gives the codes of the problems that belong under each field.
 */
export function useProofForm<Name extends string, Result>(
  initial: Texts<Name>,
  faults: Partial<Record<Name, RegExp>>,
  work: (texts: Texts<Name>) => Promise<Result>,
) {
  const format = useFormat();
  const [texts, setTexts] = useState(initial);
  const [last, setLast] = useState<{ texts: Texts<Name>; result?: Result }>();
  const { run, busy, problem: lastProblem } = useAction();
  const isCurrent = last?.texts === texts;
  const problem = isCurrent ? lastProblem : undefined;
  const isOf = (name: string) => !!problem && !!faults[name as Name]?.test(problem.code);

  return {
    busy,
    result: isCurrent ? last.result : undefined,
    /** One that is no field's. */
    problem: Object.keys(faults).some(isOf) ? undefined : problem,
    field: (name: Name) => ({
      value: texts[name],
      error: problem && isOf(name) ? format.problem(problem) : undefined,
      onChangeText: (text: string) => setTexts((others) => ({ ...others, [name]: text })),
    }),
    submit: () =>
      run(async () => {
        setLast({ texts });
        setLast({ texts, result: await work(texts) });
      }),
  };
}
