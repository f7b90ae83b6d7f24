import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { ChangePreview } from '@/components/changes/change-preview';
import { PushedScreen } from '@/components/screen';
import { useWording } from '@/components/use-wording';
import { IconButton } from '@/design-system/button';
import { RowGroup } from '@/design-system/card';
import { FigureTile } from '@/design-system/figure-tile';
import { SideBySide } from '@/design-system/layout';
import { Row } from '@/design-system/row';
import type { Answers } from '@/formats/roster/entries/questions';
import type { ResolvedRoster } from '@/formats/roster/entries/resolve-roster';
import type { OpenedFile } from '@/formats/roster/open-import-file';
import { planImport, type ImportChoices } from '@/models/importing/plan-import';
import { dotted } from '@/models/locale/formatters';
import { useData, usePorts } from '@/store/hooks';
import { CodesSection } from './codes-section';
import { findBlocker, ImportFooter } from './import-footer';
import { ModeSection } from './mode-section';
import { OwnRowSection } from './own-row-section';
import { QuestionsSection } from './questions-section';
import { SkippedSection } from './skipped-section';
import { TeamSection } from './team-section';

type Props = { file: OpenedFile; onPickFile: () => void };

type RosterReviewProps = ResolvedRoster & {
  fileName: string;
  onAnswer: (answer: Answers) => void;
  onPickFile: () => void;
};

function RosterReview({ fileName, roster, questions, onAnswer, onPickFile }: RosterReviewProps): ReactNode {
  const { t, format } = useWording();
  const { newId } = usePorts();
  const [choices, setChoices] = useState<ImportChoices>({});
  const updateChoices = (changed: ImportChoices): void => setChoices({ ...choices, ...changed });
  const plan = planImport(useData(), roster, choices, newId);
  const blocker = findBlocker(plan, questions);
  const range = blocker === 'dates' ? undefined : roster.range;

  return (
    <PushedScreen title={t('screens.import')} footer={<ImportFooter plan={plan} blocker={blocker} />}>
      <RowGroup>
        <Row
          glyph={FileText}
          title={fileName || t('importing.receivedFile')}
          caption={dotted(roster.people.length === 1 && roster.people[0], range && format.range(range))}
          trailing={
            <IconButton
              glyph={FolderOpen}
              label={t('importing.pickAnother')}
              testID="import-pick"
              onPress={onPickFile}
            />
          }
        />
      </RowGroup>
      <SideBySide>
        <FigureTile
          value={format.number(plan.totals.shiftCount)}
          label={t('importing.shiftsFound')}
          testID="import-count"
        />
        <FigureTile
          value={format.hours(plan.totals.minutes)}
          label={t('importing.hoursFound')}
          testID="import-hours"
        />
      </SideBySide>
      <QuestionsSection questions={questions} onAnswer={onAnswer} />
      {plan.isTeamImport ? (
        <TeamSection
          people={plan.people}
          onSelect={(name, target) => updateChoices({ people: new Map(choices.people).set(name, target) })}
        />
      ) : (
        <OwnRowSection
          people={plan.people}
          onSelect={(people) => updateChoices({ people })}
          onImportTeam={() => updateChoices({ enablesTeamMode: true, people: undefined })}
        />
      )}
      <CodesSection
        codes={plan.codes}
        onAnswer={(key, answer) => updateChoices({ codes: new Map(choices.codes).set(key, answer) })}
      />
      <SkippedSection entries={plan.skipped} />
      {range && (!blocker || blocker === 'nothingNew') && (
        <>
          <ModeSection plan={plan} range={range} onChange={(mode) => updateChoices({ mode })} />
          <ChangePreview changes={plan.changes} />
        </>
      )}
    </PushedScreen>
  );
}

export function ImportReview({ file, onPickFile }: Props): ReactNode {
  const [answers, setAnswers] = useState<Answers>({});
  // Each sheet has its own dates, people and codes, so changing the sheet resets every other answer and choice.
  const updateAnswers = (changed: Answers): void =>
    setAnswers(changed.sheet === undefined ? { ...answers, ...changed } : changed);
  return (
    <RosterReview
      key={answers.sheet}
      fileName={file.name}
      {...file.resolveRoster(answers)}
      onAnswer={updateAnswers}
      onPickFile={onPickFile}
    />
  );
}
