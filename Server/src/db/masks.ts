import {
  AliasNode,
  ColumnNode,
  type OperationNodeSource,
  ReferenceNode,
  SelectAllNode,
  SelectionNode,
} from 'kysely';

/** Selects a column's mask in its place, under the same name. */
export function maskSelection(
  node: SelectionNode,
  masks: ReadonlyMap<string, OperationNodeSource>,
): SelectionNode {
  const { selection } = node;
  const value = AliasNode.is(selection) ? selection.node : selection;
  const selected = ReferenceNode.is(value) ? value.column : value;
  if (SelectAllNode.is(selected))
    throw new Error('Name the columns to select from a table that has masks');
  if (!ColumnNode.is(selected)) return node;

  const mask = masks.get(selected.column.name);
  const name = AliasNode.is(selection) ? selection.alias : selected.column;
  return mask
    ? SelectionNode.create(AliasNode.create(mask.toOperationNode(), name))
    : node;
}
