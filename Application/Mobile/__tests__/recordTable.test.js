import AsyncStorage from '@react-native-async-storage/async-storage';
import {setImmediate as settle} from 'node:timers/promises';
import {createRecordTable} from '../tools/recordTable';

test('a record written while the table loads is kept', async () => {
  const table = createRecordTable('note', () => true);
  AsyncStorage.getAllKeys.mockImplementationOnce(() => settle([]));
  await Promise.all([table.load(), table.put({id: 'early'})]);
  expect(table.all()).toEqual([{id: 'early'}]);
});
