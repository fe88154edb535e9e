import { File } from 'expo-file-system';
import { removeTemporaryPhoto } from './removeTemporaryPhoto';

const mockDelete = jest.fn();
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: mockDelete })) }));

it('deletes the file', () => {
  removeTemporaryPhoto('file:///cache/Camera/a.jpg');
  expect(File).toHaveBeenCalledWith('file:///cache/Camera/a.jpg');
  expect(mockDelete).toHaveBeenCalled();
});

it('ignores a file that the system has purged', () => {
  mockDelete.mockImplementationOnce(() => {
    throw new Error('File does not exist');
  });
  expect(() => removeTemporaryPhoto('file:///cache/Camera/a.jpg')).not.toThrow();
});
