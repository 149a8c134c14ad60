// `save(step)` or `save([steps])`, with steps from ~utils/steps. It resolves once
// the write is on disk, and throws a Refusal (`message`, `fields`) if a rule says no.
import {useDevice} from './useDevice';

export const useSave = () => useDevice().outbox.save;
