package extraction

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"slices"
	"strings"

	"billwren/internal/extraction/ocr"
	"billwren/internal/extraction/poppler"
	"billwren/internal/extraction/subprocess"
)

// CheckPrograms returns an error with one line for each of Poppler and Tesseract that cannot be used.
func CheckPrograms() error {
	return errors.Join(checkInstalled("Poppler", poppler.Programs...), checkTesseract())
}

func checkInstalled(packageName string, programs ...string) error {
	for _, program := range programs {
		if _, err := exec.LookPath(program); err != nil {
			return fmt.Errorf("%s is not installed (%s is not on PATH): install it or change PATH", packageName, program)
		}
	}
	return nil
}

func checkTesseract() error {
	if err := checkInstalled("Tesseract", ocr.Program); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), Timeout)
	defer cancel()
	languages, err := subprocess.Run(ctx, nil, ocr.Program, "--list-langs")
	if err != nil || !slices.Contains(strings.Fields(string(languages)), "eng") {
		return errors.New("eng.traineddata is missing from Tesseract: install its English data or change TESSDATA_PREFIX")
	}
	return nil
}
