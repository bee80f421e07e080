import { uploadMaterial } from '@sivitas/server/testing/courseworkFactories';
import { insertTaughtSection } from '@sivitas/server/testing/factories';
import { createPdfFile, createPngFile } from '@sivitas/server/testing/files';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '@testing/interactions';
import { createTestCampus, renderApp, setOnline, testStack } from '@testing/renderApp';

/** Opens the tab as the lecturer. `existingFile` becomes the material "Model relasional". */
async function openMaterials(existingFile) {
  const { lecturer, section } = await insertTaughtSection(await createTestCampus());
  if (existingFile) await uploadMaterial(lecturer, section.id, { file: existingFile });
  const device = await renderApp({ member: lecturer, link: `courses/${section.id}?tab=materials` });
  return { device, lecturer, section };
}

async function attachFile(device, pick, sourceName = /Choose a file/) {
  device.nextPick = pick;
  await pressButton('Add material');
  await pressButton(sourceName);
}

async function uploadFile(device, file = createPdfFile()) {
  await attachFile(device, file);
  await pressButton('Upload');
}

/** Returns the request of an upload that stays in progress until it is aborted. */
async function startUnfinishedUpload(device) {
  const uploadSpy = jest
    .spyOn(device.services.fileTransfer, 'uploadFile')
    .mockImplementation(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await uploadFile(device);
  await waitFor(() => expect(uploadSpy).toHaveBeenCalled());
  return uploadSpy.mock.lastCall[0];
}

describe('adding a material', () => {
  it('lists it under a title taken from the file name', async () => {
    const { device } = await openMaterials();

    await uploadFile(device, createPdfFile({ name: 'Transaksi_dan_indeks.pdf' }));

    await waitFor(() => expect(screen.getByText('Transaksi dan indeks')).toBeOnTheScreen());
  });

  it('acceptance check 11: a 25 MB file is rejected with a size message', async () => {
    const { device } = await openMaterials();

    await attachFile(device, createPdfFile({ name: 'Modul.pdf', sizeBytes: 25 * 1024 * 1024 }));

    await waitFor(() =>
      expect(screen.getByText('Modul.pdf is 25 MB. The limit is 20 MB.')).toBeOnTheScreen(),
    );
  });

  it('offers Settings when the camera permission is denied', async () => {
    const { device } = await openMaterials();
    await attachFile(device, 'permissionDenied', /Take a photo/);

    await pressButton('Open Settings');

    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  it('is disabled offline, with the reason', async () => {
    const { device } = await openMaterials();
    await screen.findByText('No materials yet');

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Add material' })).toBeDisabled();
    expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
  });
});

describe('an upload', () => {
  it('shows its progress', async () => {
    const { device } = await openMaterials();
    const request = await startUnfinishedUpload(device);

    await act(() => request.onProgress(0.4));

    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it('is aborted by Cancel', async () => {
    const { device } = await openMaterials();
    const request = await startUnfinishedUpload(device);

    await pressButton('Cancel');

    expect(request.signal.aborted).toBe(true);
  });

  it('creates one material when it is retried after a lost response', async () => {
    const { device, lecturer, section } = await openMaterials();
    await testStack.injectFault(lecturer, {
      action: 'loseResponse',
      requestPattern: 'POST .*/materials',
      requestCount: 1,
    });
    await uploadFile(device);

    await pressButton('Retry');

    await screen.findByText('Material added');
    const { body } = await lecturer.api.get(`/sections/${section.id}/materials`);
    expect(body.items).toHaveLength(1);
  });

  it('explains a refused file type and offers no Retry', async () => {
    const { device } = await openMaterials();

    await uploadFile(device, { name: 'catatan.pdf', bytes: Buffer.from('plain text') });

    await waitFor(() => expect(screen.getByText(/Use a PDF, JPG or PNG/)).toBeOnTheScreen());
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('an existing material', () => {
  it("opens a PDF in the system's viewer under its original name", async () => {
    const file = createPdfFile({ name: 'Bab 1 Renée.pdf' });
    const { device } = await openMaterials(file);

    await pressButton(/Model relasional.*KB/);

    await waitFor(() => expect(device.openedFiles).toEqual([file]));
  });

  it('shows an image in the app', async () => {
    await openMaterials(createPngFile({ name: 'diagram.png' }));

    await pressButton(/Model relasional.*KB/);

    await waitFor(() => expect(screen.getByLabelText('diagram.png')).toBeOnTheScreen());
  });

  it('is removed after confirmation', async () => {
    await openMaterials(createPdfFile());

    await pressButton('Options for Model relasional');
    await pressButton(/Remove material/);
    await pressButton('Remove');

    await waitFor(() => expect(screen.getByText('No materials yet')).toBeOnTheScreen());
  });
});
