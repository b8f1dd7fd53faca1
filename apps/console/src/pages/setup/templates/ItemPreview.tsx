import { mdiCameraOutline, mdiDraw, mdiInformationOutline } from '@mdi/js';
import { getMinPassingRating, type RequirementMark, type TemplateItem } from '@tallywalk/core';
import range from 'lodash/range.js';
import { useState } from 'react';
import { CriticalChip } from '../../../components/CriticalChip';
import { Icon } from '../../../components/Icon';
import { useI18n } from '../../../hooks/useI18n';
import classes from './ItemPreview.module.css';
import { listItemDemands } from './listItemDemands';

interface ItemPreviewProps {
  item: TemplateItem;
  position: number;
  passThreshold: number;
  requirement: RequirementMark;
}

/** The item's card as the phone shows it. A rating can be tried, to see whether it fails. */
export function ItemPreview({ item, position, passThreshold, requirement }: ItemPreviewProps) {
  const { t } = useI18n();
  const [triedRating, setTriedRating] = useState<number | null>(null);
  const isFailing =
    item.type === 'rating' &&
    triedRating !== null &&
    triedRating < getMinPassingRating(item, passThreshold);
  const demands = listItemDemands(t, item, requirement);

  function renderAnswer() {
    switch (item.type) {
      case 'rating':
        return range(item.maxRating + 1).map((rating) => (
          <button
            key={rating}
            type="button"
            className={classes.option}
            aria-pressed={rating === triedRating}
            data-failing={isFailing}
            onClick={() => setTriedRating(rating === triedRating ? null : rating)}
          >
            {item.ratingLabels?.[rating] ?? rating}
          </button>
        ));
      case 'choice':
        return item.options.map((option, index) => (
          <span key={index} className={classes.option}>
            {option}
          </span>
        ));
      case 'signature':
        return (
          <span className={classes.option}>
            <Icon path={mdiDraw} />
            {t('console.itemEditor.preview.signature')}
          </span>
        );
      default:
        return (
          <span className={classes.field}>
            {t(`console.itemEditor.preview.${item.type}`)}
            {item.type === 'number' && <b>{item.unit}</b>}
          </span>
        );
    }
  }

  return (
    <figure className={classes.preview}>
      <figcaption>
        <b>{t('console.itemEditor.preview.title')}</b>
        {item.type === 'rating' && <span>{t('console.itemEditor.preview.hint')}</span>}
      </figcaption>
      <div className={classes.card}>
        <div className={classes.line}>
          <span className={classes.label}>{`${position}. ${item.label}`}</span>
          {item.guidance && <Icon path={mdiInformationOutline} size={22} />}
        </div>
        {(item.isCritical || demands.length > 0) && (
          <div className={classes.demands}>
            {item.isCritical && <CriticalChip />} {demands.join(' · ')}
          </div>
        )}
        <div className={classes.options}>
          {renderAnswer()}
          <span className={classes.option} data-compact>
            {t('common.items.notApplicable')}
          </span>
        </div>
        <div className={classes.line}>
          {isFailing && item.failureReasons.length > 0 ? (
            <div className={classes.options}>
              {item.failureReasons.map((reason, index) => (
                <span key={index} className={classes.reason}>
                  {reason}
                </span>
              ))}
            </div>
          ) : (
            <span className={classes.field} data-quiet>
              {t('console.itemEditor.preview.note')}
            </span>
          )}
          <Icon path={mdiCameraOutline} size={24} />
        </div>
      </div>
    </figure>
  );
}
