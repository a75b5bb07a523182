import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectNodeProblem } from '../../store/network/networkSelectors';
import { Notice } from '../Notice/Notice';

/** The banner's message alone, for the screens that it leads to. */
export function NodeFault() {
  const format = useFormat();
  const problem = useAppSelector((state) => selectNodeProblem(state));
  return problem && <Notice tone="danger" icon="offline" message={format.problem(problem)} />;
}
