import styled from 'styled-components/native';
import {spacing} from '../../theme/tokens';

/** The layout of a row in a Section or a sheet. */
export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.l}px;
  min-height: 56px;
  padding: ${spacing.s}px ${spacing.l}px;
`;

export const RowContent = styled.View`
  flex: 1;
`;

/** Puts its second child beside the first, or below it when the text is large. */
export const WrappingContent = styled.View`
  flex: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${spacing.s}px;
`;

export const StackedRow = styled.View`
  gap: ${spacing.s}px;
  padding: ${spacing.m}px ${spacing.l}px;
`;
