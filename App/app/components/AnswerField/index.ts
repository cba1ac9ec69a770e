export { AnswerField } from './AnswerField';
