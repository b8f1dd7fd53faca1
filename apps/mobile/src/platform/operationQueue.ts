/** Returns a function that starts each operation after the previous one has settled. */
export function createOperationQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return <Result>(operation: () => Promise<Result>): Promise<Result> => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
