import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import QuestionRow from './QuestionRow';

const QUESTION_GROUPS = [
  { name: 'meeting', questions: ['stages', 'face', 'score', 'unavailable'] },
  { name: 'reviews', questions: ['verification', 'idImage', 'pending'] },
  { name: 'points', questions: ['cost', 'missingPoints'] },
  { name: 'account', questions: ['newPhone', 'pause'] },
] as const;

export default function QuestionGroups(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {QUESTION_GROUPS.map(({ name, questions }) => (
        <ListGroup key={name} title={t(`settings.help.groups.${name}`)}>
          {questions.map(key => (
            <QuestionRow
              key={key}
              question={t(`settings.help.questions.${key}.question`)}
              answer={t(`settings.help.questions.${key}.answer`)}
            />
          ))}
        </ListGroup>
      ))}
    </>
  );
}
