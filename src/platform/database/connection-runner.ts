type ConnectionRunner<Connection> = <Result>(
  operation: (connection: Connection) => Promise<Result>,
) => Promise<Result>;

/** Connects on first use, and again after any failure: Safari closes a hidden tab's connection. */
export function createConnectionRunner<Connection>(
  openConnection: () => Promise<Connection>,
): ConnectionRunner<Connection> {
  let connection: Promise<Connection> | null = null;
  return async (operation) => {
    try {
      connection ??= openConnection();
      return await operation(await connection);
    } catch (error) {
      connection = null;
      throw error;
    }
  };
}
