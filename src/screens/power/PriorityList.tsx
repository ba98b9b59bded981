import { useState } from 'react';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/common/AppText';
import { Dimmer } from '@/components/common/Dimmer';
import { MeasuredArea } from '@/components/common/MeasuredArea';
import { SectionLabel } from '@/components/common/SectionLabel';
import { moveInput, parseInputOrder } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import { useActions } from '@/hooks/appContext';
import { useInputs, useIsSettingLocked, useSetting } from '@/hooks/settingHooks';

import { PriorityRow } from './PriorityRow';

const PRIORITY_KEY = 'power.sourcePriority';
const ROW_GAP = 8;
const MIN_ROW_HEIGHT = 44;
const MAX_ROW_HEIGHT = 160;
const MAX_SINGLE_COLUMN_ROW_COUNT = 5;

export function PriorityList({ isDisabled }: { isDisabled: boolean }) {
  const { edits } = useActions();
  const inputs = useInputs();
  const inputOrder = useSetting(PRIORITY_KEY) ?? '';
  const isLocked = useIsSettingLocked(PRIORITY_KEY) || isDisabled;
  // The grid keeps a dragged order by itself, so it is remounted when a drop is refused.
  const [refusedMoveCount, setRefusedMoveCount] = useState(0);

  const orderedInputs = parseInputOrder(inputOrder).flatMap(
    (id) => inputs.find((input) => input.id === id) ?? [],
  );
  const columnCount = inputs.length > MAX_SINGLE_COLUMN_ROW_COUNT ? 2 : 1;
  const rowCount = Math.ceil(inputs.length / columnCount);
  const totalGap = (rowCount - 1) * ROW_GAP;

  function moveRow(fromIndex: number, toIndex: number) {
    if (isLocked) setRefusedMoveCount(refusedMoveCount + 1);
    else edits.changeSetting(PRIORITY_KEY, moveInput(inputOrder, fromIndex, toIndex));
  }

  return (
    <>
      <SectionLabel>{getSettingLabel(PRIORITY_KEY)}</SectionLabel>
      <MeasuredArea
        minHeight={rowCount * MIN_ROW_HEIGHT + totalGap}
        maxHeight={rowCount * MAX_ROW_HEIGHT + totalGap}
      >
        {({ width, height }) => (
          <Dimmer isDimmed={isLocked} style={{ width, height }}>
            <Sortable.Grid
              key={refusedMoveCount}
              data={orderedInputs}
              columns={columnCount}
              rowGap={ROW_GAP}
              columnGap={ROW_GAP}
              sortEnabled={!isLocked}
              dragActivationDelay={0}
              // The default of 5 points cancels a drag that starts quickly.
              dragActivationFailOffset={MAX_ROW_HEIGHT}
              activeItemScale={1.03}
              inactiveItemOpacity={0.7}
              overDrag="none"
              itemEntering={null}
              itemExiting={null}
              onDragEnd={({ fromIndex, toIndex }) => moveRow(fromIndex, toIndex)}
              renderItem={({ item, index }) => (
                <PriorityRow
                  input={item}
                  rowIndex={index}
                  rowCount={inputs.length}
                  height={(height - totalGap) / rowCount}
                  isCompact={columnCount > 1}
                  isDisabled={isLocked}
                  onMove={(toIndex) => moveRow(index, toIndex)}
                />
              )}
            />
          </Dimmer>
        )}
      </MeasuredArea>
      <AppText variant="caption" color="muted">
        {isDisabled
          ? 'Turn on Auto-detect to change the order.'
          : 'If two play at once, the first wins. Drag to reorder.'}
      </AppText>
    </>
  );
}
