import { useRef, useState } from 'react';
import { prepareExport, type ExportExtras, type ExportFormat } from '@/application/prepare-export';
import { useLongTask } from '@/components/use-long-task';
import { useWording } from '@/components/use-wording';
import { showToast } from '@/design-system/toast';
import type { Roster } from '@/formats/export/roster';
import { writeMessage } from '@/formats/export/text/write-message';
import { usePorts } from '@/store/hooks';

/** The actions tell the user of a failure, and resolve with whether anything was handed over. */
export type Exporter = {
  running: { format: ExportFormat; share: number } | undefined;
  sendFile: (format: ExportFormat, roster: Roster) => Promise<boolean>;
  /** Absent where the device cannot share text. */
  sendText: ((roster: Roster) => Promise<boolean>) | undefined;
};

function failed(message: string): false {
  showToast(message);
  return false;
}

export function useExport({ withAmounts, withNotes = false }: ExportExtras): Exporter {
  const wording = useWording();
  const { t } = wording;
  const ports = usePorts();
  const { shareText } = ports.files;
  const { share, run } = useLongTask();
  const [latest, setLatest] = useState<ExportFormat>();
  // A second tap can arrive before the screen has redrawn, and a phone refuses a second share sheet.
  const isBusy = useRef(false);

  async function sendFile(format: ExportFormat, roster: Roster): Promise<boolean> {
    if (isBusy.current) return false;
    isBusy.current = true;
    setLatest(format);
    const request = { format, roster, wording, withAmounts, withNotes };
    const isSent = await run((report) => prepareExport(ports, request, report))
      .then((made) => ('html' in made ? ports.files.print(made) : ports.files.share(made)))
      .then(
        () => true,
        () => failed(t('exporting.failed')),
      );
    isBusy.current = false;
    return isSent;
  }

  const sendText: Exporter['sendText'] =
    shareText &&
    ((roster) =>
      shareText(writeMessage(roster, { wording, withNotes })).then(
        (outcome) => {
          if (outcome === 'copied') showToast(t('exporting.send.copied'));
          return true;
        },
        () => failed(t('exporting.send.textFailed')),
      ));

  return {
    running: latest && share !== undefined ? { format: latest, share } : undefined,
    sendFile,
    sendText,
  };
}
