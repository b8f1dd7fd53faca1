import {
  type Announcements,
  closestCorners,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  type UniqueIdentifier,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  useSortable,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { mdiDragVertical } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { useI18n } from '../../../hooks/useI18n';
import classes from './ItemList.module.css';

const POINTER_OPTIONS = { activationConstraint: { distance: 4 } };
const KEYBOARD_OPTIONS = {
  coordinateGetter: sortableKeyboardCoordinates,
  scrollBehavior: 'auto',
} as const;

interface SortableEntry {
  id: string;
  /** Names the entry in announcements to screen readers. */
  name: string;
  handleLabel: string;
  isHeading: boolean;
  content: ReactNode;
}

function SortableRow({ id, handleLabel, isHeading, content }: SortableEntry) {
  const { t } = useI18n();
  const {
    attributes,
    listeners,
    setNodeRef,
    setActivatorNodeRef,
    transform,
    transition,
    isDragging,
  } = useSortable({ id, attributes: { roleDescription: t('console.templateEditor.drag.role') } });
  return (
    <li
      ref={setNodeRef}
      className={classes.row}
      data-heading={isHeading}
      data-dragging={isDragging}
      style={{ transform: transform ? `translateY(${transform.y}px)` : undefined, transition }}
    >
      <button
        ref={setActivatorNodeRef}
        type="button"
        className={classes.handle}
        aria-label={handleLabel}
        {...attributes}
        {...listeners}
      >
        <Icon path={mdiDragVertical} />
      </button>
      {content}
    </li>
  );
}

interface SortableListProps {
  entries: SortableEntry[];
  onMove: (id: string, targetId: string) => void;
}

/** A list whose rows are dragged by a handle, with a pointer or the keyboard. */
export function SortableList({ entries, onMove }: SortableListProps) {
  const { t } = useI18n();
  const sensors = useSensors(
    useSensor(PointerSensor, POINTER_OPTIONS),
    useSensor(KeyboardSensor, KEYBOARD_OPTIONS),
  );
  const findIndex = (id: UniqueIdentifier) => entries.findIndex((entry) => entry.id === id);
  const getName = (id: UniqueIdentifier) => entries[findIndex(id)]?.name ?? '';
  const announcements: Announcements = {
    onDragStart: ({ active }) =>
      t('console.templateEditor.drag.start', { name: getName(active.id) }),
    onDragOver({ active, over }) {
      if (!over || over.id === active.id) return undefined;
      const side = findIndex(over.id) < findIndex(active.id) ? 'before' : 'after';
      return t(`console.templateEditor.drag.${side}`, { name: getName(over.id) });
    },
    onDragEnd: ({ active }) => t('console.templateEditor.drag.end', { name: getName(active.id) }),
    onDragCancel: () => t('console.templateEditor.drag.cancel'),
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCorners}
      accessibility={{
        announcements,
        screenReaderInstructions: { draggable: t('console.templateEditor.drag.instructions') },
      }}
      onDragEnd={({ active, over }) => over && onMove(String(active.id), String(over.id))}
    >
      <SortableContext items={entries} strategy={verticalListSortingStrategy}>
        <ol className={classes.list}>
          {entries.map((entry) => (
            <SortableRow key={entry.id} {...entry} />
          ))}
        </ol>
      </SortableContext>
    </DndContext>
  );
}
