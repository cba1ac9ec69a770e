import {
  AliasNode,
  AndNode,
  ColumnNode,
  type DeleteQueryNode,
  type InsertQueryNode,
  JoinNode,
  type Kysely,
  type OperationNode,
  OperationNodeTransformer,
  ParensNode,
  PrimitiveValueListNode,
  type SelectQueryNode,
  sql,
  TableNode,
  type UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
} from 'kysely';

import type { Database } from './database';
import type { OrgTables } from './tables';

/**
 * The database as one organisation sees it. Every table that a query built on it reads, joins, updates or
 * deletes from is filtered by the organisation, and every inserted row is given to it. A table without
 * `org_id` makes the query fail. The scope cannot see into raw SQL, so never name a table there.
 */
export type OrgDatabase = Kysely<OrgTables> & { reach?: 'one' };

export function scopeTo(db: Database, orgId: string): OrgDatabase {
  return db.withPlugin({
    transformQuery: ({ node }) => new OrgScope(orgId).transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  });
}

// It runs after the camel-case plugin, so it sees the database's own names.
class OrgScope extends OperationNodeTransformer {
  constructor(private readonly orgId: string) {
    super();
  }

  protected override transformSelectQuery(
    node: SelectQueryNode,
  ): SelectQueryNode {
    return this.filtered(super.transformSelectQuery(node), node.from?.froms);
  }

  protected override transformUpdateQuery(
    node: UpdateQueryNode,
  ): UpdateQueryNode {
    return this.filtered(super.transformUpdateQuery(node), [
      ...(node.table ? [node.table] : []),
      ...(node.from?.froms ?? []),
    ]);
  }

  protected override transformDeleteQuery(
    node: DeleteQueryNode,
  ): DeleteQueryNode {
    return this.filtered(super.transformDeleteQuery(node), [
      ...node.from.froms,
      ...(node.using?.tables ?? []),
    ]);
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    // These two return the joined table's rows whatever the condition says.
    if (node.joinType === 'RightJoin' || node.joinType === 'FullJoin')
      throw new Error('A right or full join cannot be scoped');
    const join = super.transformJoin(node);
    const on = this.narrowed(join.on?.on, [join.table]);
    return on ? JoinNode.createWithOn(join.joinType, join.table, on) : join;
  }

  protected override transformInsertQuery(
    node: InsertQueryNode,
  ): InsertQueryNode {
    const insert = super.transformInsertQuery(node);
    const { columns = [], values } = insert;
    if (!values || !ValuesNode.is(values))
      throw new Error('Only an insert of values can be scoped');
    return {
      ...insert,
      columns: [...columns, ColumnNode.create('org_id')],
      values: ValuesNode.create(
        values.values.map(row =>
          PrimitiveValueListNode.is(row)
            ? PrimitiveValueListNode.create([...row.values, this.orgId])
            : ValueListNode.create([
                ...row.values,
                ValueNode.create(this.orgId),
              ]),
        ),
      ),
    };
  }

  protected override transformMergeQuery(): never {
    throw new Error('A merge cannot be scoped');
  }

  private filtered<Query extends { where?: WhereNode }>(
    query: Query,
    sources: readonly OperationNode[] = [],
  ): Query {
    const where = this.narrowed(query.where?.where, sources);
    return where ? { ...query, where: WhereNode.create(where) } : query;
  }

  private narrowed(
    condition: OperationNode | undefined,
    sources: readonly OperationNode[],
  ): OperationNode | undefined {
    return sources
      .flatMap(source => this.filterFor(source) ?? [])
      .reduce<OperationNode | undefined>(
        (all, filter) => (all ? AndNode.create(all, filter) : filter),
        condition && ParensNode.create(condition),
      );
  }

  /** A subquery or common table expression needs no filter: the tables inside it have theirs. */
  private filterFor(source: OperationNode): OperationNode | undefined {
    const table = AliasNode.is(source) ? source.node : source;
    if (!TableNode.is(table)) return undefined;
    const { name } = table.table.identifier;
    if (this.isCommonTable(name)) return undefined;

    const knownAs = {
      toOperationNode: () => (AliasNode.is(source) ? source.alias : table),
    };
    const column = sql.id(name === 'organisations' ? 'id' : 'org_id');
    return sql`${knownAs}.${column} = ${this.orgId}`.toOperationNode();
  }

  /** Inside a common table's own definition, only those before it are known by their names. */
  private isCommonTable(name: string): boolean {
    return this.nodeStack.some(node => {
      const all = (node as SelectQueryNode).with?.expressions ?? [];
      const inside = all.findIndex(common => this.nodeStack.includes(common));
      const known = inside < 0 ? all : all.slice(0, inside);
      return known.some(
        common => common.name.table.table.identifier.name === name,
      );
    });
  }
}
