import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildMessage } from '../../../../../test/buildChat';
import { createProblemResponse, http } from '../../../../../test/InMemoryServer';
import { pressButton } from '../../../../../test/interactions';
import { renderConversation } from '../../../../../test/renderConversation';
import type { UploadRequest } from '../../../../services/media';

type App = Awaited<ReturnType<typeof renderConversation>>;

const ATTACHMENT = { id: 'attachment-1', fileName: 'notes.pdf', contentType: 'application/pdf', sizeBytes: 5 };
const VOICE_NOTE = buildMessage(1, { kind: 'voice', attachment: ATTACHMENT, media: { durationMs: 20_000 } });
const UPLOAD_RESPONSE = { status: 201, body: JSON.stringify(ATTACHMENT) };

const downloadHandler = http.get('/attachments/{id}', ({ response }) => response.untyped(HttpResponse.text('Notes')));

function stallUpload({ onProgress, signal }: UploadRequest): Promise<never> {
  onProgress(0.4);
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

async function attachDocument({ services: { media } }: App, sizeBytes?: number) {
  media.pickDocuments.mockResolvedValue([media.addOutgoingFile('notes.pdf', sizeBytes)]);
  await pressButton('Attach');
  await pressButton(/Document/);
}

describe('documents', () => {
  test('refuses a file over 25 MB before any upload', async () => {
    const app = await renderConversation();

    await attachDocument(app, 25 * 1024 * 1024 + 1);

    expect(await screen.findByText('Files can be up to 25 MB.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  test('retries an interrupted upload and sends one message', async () => {
    const app = await renderConversation();
    app.services.media.uploadFile
      .mockRejectedValueOnce(new Error('Connection reset'))
      .mockResolvedValue(UPLOAD_RESPONSE);

    await attachDocument(app);
    await pressButton('Send');

    await screen.findByText(/· Sent$/);
    expect(app.sentCommands).toMatchObject([{ kind: 'document', attachmentId: ATTACHMENT.id }]);
  });

  test('keeps only the cached copy of a sent file', async () => {
    const app = await renderConversation();
    app.services.media.uploadFile.mockResolvedValue(UPLOAD_RESPONSE);

    await attachDocument(app);
    await pressButton('Send');

    await waitFor(() => expect([...app.services.media.uris]).toEqual([`file:///cache/${ATTACHMENT.id}`]));
  });

  test('shows the progress of an upload and can cancel it', async () => {
    const app = await renderConversation();
    app.services.media.uploadFile.mockImplementation(stallUpload);
    await attachDocument(app);
    await pressButton('Send');
    await screen.findByText('40%');

    await pressButton('Cancel upload');

    expect(await screen.findByText('Upload cancelled.')).toBeOnTheScreen();
  });

  test('uploads nothing to a conversation that the user was removed from', async () => {
    const app = await renderConversation();
    await attachDocument(app);
    app.server.addHandlers(
      http.get('/conversations/{id}', ({ response }) =>
        response.untyped(createProblemResponse(404, 'not_found', 'Gone.')),
      ),
    );

    await pressButton('Send');

    await screen.findByText('Message not sent');
    expect(app.services.media.uploadFile).not.toHaveBeenCalled();
  });

  test('sends a call-out confirmation while an upload runs', async () => {
    const app = await renderConversation({ messages: [buildMessage(1, { teamCall: true })] });
    const handleConfirmation = jest.fn();
    app.socketServer.handleRequest('receipt.ack', handleConfirmation);
    app.services.media.uploadFile.mockImplementation(stallUpload);
    await attachDocument(app);
    await pressButton('Send');
    await screen.findByText('40%');

    await pressButton('Confirm “Acknowledged”');

    await waitFor(() => expect(handleConfirmation).toHaveBeenCalled());
    await pressButton('Cancel upload');
  });

  test('downloads a file once', async () => {
    const message = buildMessage(1, { kind: 'document', attachment: ATTACHMENT });
    const app = await renderConversation({ messages: [message], handlers: [downloadHandler] });

    for (const openCount of [1, 2]) {
      await pressButton('Open notes.pdf');
      await waitFor(() => expect(app.services.media.openFile).toHaveBeenCalledTimes(openCount));
    }

    expect(app.server.getRequests('GET', `/attachments/${ATTACHMENT.id}`)).toHaveLength(1);
  });

  test('erases all files when the session is revoked', async () => {
    const app = await renderConversation();
    await attachDocument(app);
    await screen.findByText('notes.pdf');

    await app.socketServer.emit('session.revoked', { reason: 'revoked' });

    await waitFor(() => expect(app.services.media.uris.size).toBe(0));
  });
});

describe('voice notes', () => {
  test('links to Settings when the microphone is denied', async () => {
    const { services } = await renderConversation();
    services.media.requestPermission.mockResolvedValue(false);

    await pressButton('Record a voice note');
    await pressButton('Open Settings');

    await waitFor(() => expect(services.media.openSettings).toHaveBeenCalled());
    expect(services.media.recorder.start).not.toHaveBeenCalled();
  });

  test('deletes a cancelled recording', async () => {
    const { services } = await renderConversation();
    await pressButton('Record a voice note');

    await pressButton('Cancel recording');

    await screen.findByRole('button', { name: 'Record a voice note' });
    expect(services.media.uris.size).toBe(0);
  });

  test('stops at 5 minutes and keeps the note for review', async () => {
    const { services } = await renderConversation();
    services.media.recorder.getStatus.mockReturnValue({ isRecording: true, durationMs: 300_080, level: 0.5 });

    await pressButton('Record a voice note');

    await screen.findByRole('button', { name: 'Play voice note' });
    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  test('keeps the recording when the app goes to the background', async () => {
    const { services } = await renderConversation();
    await pressButton('Record a voice note');
    await screen.findByRole('button', { name: 'Cancel recording' });

    await act(() => Promise.resolve(services.appState.emit('background')));

    expect(await screen.findByRole('button', { name: 'Play voice note' })).toBeOnTheScreen();
  });

  test('keeps an interrupted recording with its last known duration', async () => {
    const { services } = await renderConversation();
    services.media.recorder.getStatus
      .mockReturnValueOnce({ isRecording: true, durationMs: 42_000, level: 0.5 })
      .mockReturnValue({ isRecording: false, durationMs: 0, level: 0 });

    await pressButton('Record a voice note');

    await screen.findByRole('button', { name: 'Play voice note' });
    expect(screen.getByText('0:42')).toBeOnTheScreen();
  });

  test('stops playing when the app goes to the background', async () => {
    const { services } = await renderConversation({ messages: [VOICE_NOTE], handlers: [downloadHandler] });
    await pressButton('Play voice note');
    await waitFor(() => expect(services.media.player.playFrom).toHaveBeenCalled());

    await act(() => Promise.resolve(services.appState.emit('background')));

    expect(services.media.player.release).toHaveBeenCalled();
  });

  test('plays from the position that was selected on the waveform', async () => {
    const { services } = await renderConversation({ messages: [VOICE_NOTE], handlers: [downloadHandler] });
    const slider = await screen.findByRole('slider');
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 100 } } });

    fireEvent(slider, 'responderRelease', { nativeEvent: { locationX: 25 } });
    await pressButton('Play voice note');

    await waitFor(() => expect(services.media.player.playFrom).toHaveBeenCalledWith(5000));
  });
});
