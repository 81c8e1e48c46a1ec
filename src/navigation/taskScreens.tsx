import type { AttachmentRead, TaskRead } from '../api/generated';
import { CameraScreen } from '../screens/media/CameraScreen';
import { PhotoViewerScreen } from '../screens/media/PhotoViewerScreen';
import { EditTaskScreen } from '../screens/tasks/EditTaskScreen';
import { NewTaskScreen } from '../screens/tasks/NewTaskScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { Stack } from './routes';

export type TaskRoutes = {
  /** `task` is the row that was tapped, which shows until the detail has loaded. */
  TaskDetail: { taskId: string; task?: TaskRead };
  NewTask: { ownerId: string } | undefined;
  EditTask: { task: TaskRead };
  Camera: { task: Pick<TaskRead, 'id' | 'title'> };
  PhotoViewer: { photos: AttachmentRead[]; initialIndex: number };
};

export const taskScreens = (
  <>
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
    <Stack.Screen name="NewTask" component={NewTaskScreen} />
    <Stack.Screen name="EditTask" component={EditTaskScreen} />
    <Stack.Screen name="Camera" component={CameraScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
  </>
);
