import type { AnswerProps } from '../itemProps';
import { ChoiceAnswer } from './ChoiceAnswer';
import { NumberAnswer } from './NumberAnswer';
import { RatingAnswer } from './RatingAnswer';
import { SignatureAnswer } from './SignatureAnswer';
import { TextAnswer } from './TextAnswer';

/** The body of an item's card. The keys stop a recycled field from taking text for another item. */
export function ItemAnswer({ item, ...props }: AnswerProps) {
  switch (item.type) {
    case 'rating':
      return <RatingAnswer {...props} item={item} />;
    case 'number':
      return <NumberAnswer key={item.id} {...props} item={item} />;
    case 'choice':
      return <ChoiceAnswer {...props} item={item} />;
    case 'text':
      return <TextAnswer key={item.id} {...props} item={item} />;
    case 'signature':
      return <SignatureAnswer {...props} item={item} />;
  }
}
