import Upload from 'lucide-react-native/icons/upload';
import { useDevices } from '../../context/DevicesContext.js';
import { useDialogs } from '../../context/DialogsContext.js';
import { useExportPostsMutation } from '../../store/slices/archive.js';
import { byteSize } from '../../utils/bytes.js';
import { ArchiveRow } from './ArchiveRow.jsx';
import { useArchiveJob } from './useArchiveJob.js';
import { describeGaps, postCount } from './words.js';

/** Exports the member's posts, or those of the account `signedOutId`, to the system's share sheet. */
export function ExportRow({ signedOutId, label }) {
  const { system } = useDevices();
  const { confirm } = useDialogs();
  const [exportPosts] = useExportPostsMutation();
  const job = useArchiveJob(exportPosts, 'Nothing was exported.');

  async function start() {
    const made = await job.run({ signedOutId });
    if (!made) return;
    const gaps = describeGaps(made, Boolean(signedOutId));
    const tell = (text, tone = 'caution') =>
      job.setOutcome({ tone, text: `${text} ${gaps}`.trim() });
    if (!made.posts) return tell('There are no posts to export.');

    const question = {
      title: 'This export is not complete',
      body: gaps,
      action: `Export ${postCount(made.posts)}`,
    };
    if (gaps && !(await confirm(question))) return;
    await system.shareFile(made.path, 'application/zip');
    // The share sheet does not say whether the file was saved or the sheet dismissed.
    const contents = `${postCount(made.posts)} (${byteSize(made.bytes)})`;
    tell(`Packed ${contents}. Check that the file arrived.`, gaps ? 'caution' : 'good');
  }

  return (
    <ArchiveRow
      job={job}
      icon={Upload}
      title="Export posts"
      label={label}
      detail="One ZIP file. Anyone who has it can open it."
      doing="Exporting"
      deviceTrouble="The share sheet did not open. Please try again."
      onStart={start}
    />
  );
}
