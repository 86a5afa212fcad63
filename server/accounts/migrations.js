// Run in the order of their names, on SQLite and on PostgreSQL alike.
const required = (column) => column.notNull();
const primaryKey = (column) => column.primaryKey();

export const m001Accounts = {
  async up({ schema }) {
    await schema
      .createTable("secrets")
      .addColumn("name", "text", primaryKey)
      .addColumn("value", "text", required)
      .execute();
    await schema
      .createTable("accounts")
      .addColumn("uid", "text", primaryKey)
      .addColumn("installHash", "text", (column) => column.notNull().unique())
      .addColumn("createdAt", "bigint", required)
      .addColumn("quotaDay", "integer", required)
      .addColumn("quotaUsed", "integer", required)
      .execute();
    await schema
      .createTable("signUps")
      .addColumn("day", "integer", required)
      .addColumn("addressHash", "text", required)
      .addColumn("accounts", "integer", required)
      .addPrimaryKeyConstraint("signUpsKey", ["day", "addressHash"])
      .execute();
  }
};
