import { threadTasks } from '../thread-tasks';
import { executeTask, type TaskReply, type TaskRequest } from '../threads/thread-task';

/** Piscina calls the default export of a thread's entry point with each request. */
export default function handleTaskRequest(request: TaskRequest): Promise<TaskReply> {
  return executeTask(threadTasks, request);
}
