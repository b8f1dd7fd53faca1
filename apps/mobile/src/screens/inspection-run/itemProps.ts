import type { Answer, ItemOfType, ItemType } from '@tallywalk/core';

export interface DraftItemProps<Type extends ItemType = ItemType> {
  draftId: string;
  item: ItemOfType<Type>;
}

export interface AnswerProps<Type extends ItemType = ItemType> extends DraftItemProps<Type> {
  answer: Answer;
  isFailing: boolean;
}
