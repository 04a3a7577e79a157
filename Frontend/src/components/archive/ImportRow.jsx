import Download from 'lucide-react-native/icons/download';
import { useDevices } from '../../context/DevicesContext.js';
import { useImportPostsMutation } from '../../store/slices/archive.js';
import { ArchiveRow } from './ArchiveRow.jsx';
import { useArchiveJob } from './useArchiveJob.js';
import { describeImport } from './words.js';

export function ImportRow() {
  const { picker } = useDevices();
  const [importPosts] = useImportPostsMutation();
  const job = useArchiveJob(importPosts, 'Nothing was imported.');

  async function start() {
    const picked = await picker.archive();
    const report = picked && (await job.run({ uri: picked.uri }));
    if (report) job.setOutcome({ tone: 'good', text: describeImport(report) });
  }

  return (
    <ArchiveRow
      job={job}
      icon={Download}
      title="Import posts"
      detail="From an export. They keep their dates."
      doing="Importing"
      deviceTrouble="That file could not be opened. Check that this phone has room for a copy of it."
      onStart={start}
    />
  );
}
