import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { shiftEditorClosed } from '@/store/screen-slice';
import { ShiftEditor } from './shift-editor';

export function ShiftEditorHost(): ReactNode {
  const dispatch = useAppDispatch();
  const target = useAppSelector((state) => state.screen.shiftEditor);
  return target && <ShiftEditor target={target} onClose={() => dispatch(shiftEditorClosed())} />;
}
