package main

import (
	"context"
	"fmt"
	"os"
)

func newImportCommand(kind, id, filePath string) (command, error) {
	if kind != "flavor" && kind != "brand" {
		return nil, errUsage
	}
	return func(ctx context.Context, app application) error {
		imageURL, err := storeImageFile(ctx, app, filePath)
		if err != nil {
			return err
		}
		setImage := app.store.SetFlavorImage
		if kind == "brand" {
			setImage = app.store.SetBrandLogo
		}
		if err := setImage(ctx, id, imageURL); err != nil {
			return err
		}
		app.logger.Info("image imported", kind, id, "url", imageURL)
		return nil
	}, nil
}

func storeImageFile(ctx context.Context, app application, filePath string) (imageURL string, err error) {
	imageService, err := app.newImageService()
	if err != nil {
		return "", err
	}
	file, err := os.Open(filePath)
	if err != nil {
		return "", err
	}
	defer file.Close()
	if imageURL, err = imageService.StorePhoto(ctx, file); err != nil {
		return "", fmt.Errorf("import %s: %w", filePath, err)
	}
	return imageURL, nil
}
