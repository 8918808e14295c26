import type {Repository} from '../../src/store/Repository';
import type {Records} from '../../src/types/records';

export function createMemoryRepository() {
  const saves: Records[] = [];
  const repository: Repository = {
    load: async () => ({
      records: saves.at(-1) ?? null,
      isLatest: true,
      isDamaged: false,
    }),
    setDamagedAside: async () => {},
    async save(records) {
      saves.push(records);
    },
  };
  return {repository, saves};
}
