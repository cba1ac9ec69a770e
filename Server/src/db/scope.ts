import {
  AliasNode,
  AndNode,
  ColumnNode,
  type DeleteQueryNode,
  type InsertQueryNode,
  JoinNode,
  type Kysely,
  type OperationNode,
  type OperationNodeSource,
  OperationNodeTransformer,
  ParensNode,
  PrimitiveValueListNode,
  type RawBuilder,
  RawNode,
  type SelectQueryNode,
  sql,
  TableNode,
  type UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
} from 'kysely';

import { CAMEL_CASE, type Database } from './database';
import { maskSelection } from './masks';
import { requirePolicy } from './policies';
import { asServer, mayWrite, type Principal } from './principal';
import type { OrgTables } from './tables';

/**
 * The database as one principal sees it. Every table that a query built on it reads, joins, updates or
 * deletes from is filtered by the organisation and, for a narrower reach, by the table's policy. Every inserted row
 * is given to the organisation. A table without `org_id` makes the query fail. The scope cannot see into raw SQL, so
 * never name a table there.
 */
export type OrgDatabase = Kysely<OrgTables> & { reach?: 'one' };

/** A principal with its handle. */
export interface Scoped {
  principal: Principal;
  db: OrgDatabase;
}

export function scopeTo(db: Database, principal: Principal): OrgDatabase {
  const orgId = ValueNode.create(principal.orgId);
  return db.withPlugin({
    transformQuery: ({ node }) =>
      new Scope(principal, orgId).transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  });
}

/**
 * The server's own handle, on the same connection. It is for work that must come out alike whoever asks, such as
 * printing a report, and only on a record that the asker's handle has found.
 */
export function widened({ db, principal }: Scoped): OrgDatabase {
  const unscoped: unknown = db.withoutPlugins().withPlugin(CAMEL_CASE);
  return scopeTo(unscoped as Database, asServer(principal.orgId));
}

interface Table {
  name: string;
  /** What the query calls it. */
  row: RawBuilder<unknown>;
}

const asSql = (node: OperationNode): OperationNodeSource => ({
  toOperationNode: () => node,
});

// It runs after the camel-case plugin, so it sees the database's own names.
class Scope extends OperationNodeTransformer {
  constructor(
    private readonly principal: Principal,
    private readonly orgId: ValueNode,
  ) {
    super();
  }

  protected override transformSelectQuery(
    node: SelectQueryNode,
  ): SelectQueryNode {
    const query = this.masked(super.transformSelectQuery(node));
    return this.filtered(query, node.from?.froms);
  }

  protected override transformUpdateQuery(
    node: UpdateQueryNode,
  ): UpdateQueryNode {
    this.refuseReaders();
    return this.filtered(super.transformUpdateQuery(node), [
      ...(node.table ? [node.table] : []),
      ...(node.from?.froms ?? []),
    ]);
  }

  protected override transformDeleteQuery(
    node: DeleteQueryNode,
  ): DeleteQueryNode {
    this.refuseReaders();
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
    this.refuseReaders();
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
            ? PrimitiveValueListNode.create([...row.values, this.orgId.value])
            : ValueListNode.create([...row.values, this.orgId]),
        ),
      ),
    };
  }

  protected override transformMergeQuery(): never {
    throw new Error('A merge cannot be scoped');
  }

  private refuseReaders(): void {
    if (!mayWrite(this.principal))
      throw new Error("A viewer's handle cannot write");
  }

  private masked(query: SelectQueryNode): SelectQueryNode {
    if (this.principal.reach.of === 'organisation') return query;
    const joined = query.joins?.map(join => join.table) ?? [];
    const masks = new Map(
      this.tablesAmong([...(query.from?.froms ?? []), ...joined]).flatMap(
        ({ name, row }) =>
          Object.entries(requirePolicy(name).masks?.(row) ?? {}),
      ),
    );
    if (masks.size === 0) return query;
    const selections = query.selections?.map(each =>
      maskSelection(each, masks),
    );
    return { ...query, selections };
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
    if (condition && this.isNarrowed(condition)) return condition;
    return this.tablesAmong(sources)
      .map(table => this.filterFor(table))
      .reduce<OperationNode | undefined>(
        (all, filter) => (all ? AndNode.create(all, filter) : filter),
        condition && ParensNode.create(condition),
      );
  }

  /**
   * Kysely runs this plugin on a subquery twice: alone, and as part of its outer query. A second filter would double a
   * policy's look-ups.
   */
  private isNarrowed(condition: OperationNode): boolean {
    const last = AndNode.is(condition) ? condition.right : condition;
    return RawNode.is(last) && last.parameters.includes(this.orgId);
  }

  private filterFor({ name, row }: Table): OperationNode {
    const { orgId, reach } = this.principal;
    const column = sql.id(name === 'organisations' ? 'id' : 'org_id');
    const byPolicy =
      reach.of === 'organisation'
        ? sql``
        : sql` and (${requirePolicy(name).rows(row, { ...reach, orgId })})`;
    return sql`${row}.${column} = ${asSql(this.orgId)}${byPolicy}`.toOperationNode();
  }

  /** A subquery or common table expression needs no filter: the tables inside it have theirs. */
  private tablesAmong(sources: readonly OperationNode[]): Table[] {
    return sources.flatMap(source => {
      const table = AliasNode.is(source) ? source.node : source;
      if (!TableNode.is(table)) return [];
      const { name } = table.table.identifier;
      const knownAs = asSql(AliasNode.is(source) ? source.alias : table);
      return this.isCommonTable(name) ? [] : { name, row: sql`${knownAs}` };
    });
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
