import type {Category} from '@/domain/categories';
import type {AnswerField, Answers} from '@/domain/measurementAnswers';
import type {FormDefinition} from '@/domain/measurementForm';

export type StepProps = {
  category: Category;
  definition: FormDefinition;
  answers: Answers;
  onAnswer: (field: AnswerField, answer: string) => void;
};
