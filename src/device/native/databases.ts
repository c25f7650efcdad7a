import { open } from '@op-engineering/op-sqlite';

import type { DatabaseProvider } from '../database';
import { toBatchCommand, toSqlRow } from './sqlConversion';

export const databases: DatabaseProvider = {
  async open({ directory, fileName }, { mustExist }) {
    const connection = open({
      location: directory,
      name: fileName,
      failOnCreate: mustExist,
    });

    return {
      async execute(sql, parameters) {
        const { rows } = await connection.execute(sql, parameters);
        return rows.map(toSqlRow);
      },
      async executeTransaction(statements) {
        await connection.executeBatch(statements.map(toBatchCommand));
      },
      close: () => connection.closeAsync(),
    };
  },
};
