// Package objectstorage stores objects in a private bucket through the S3 API.
package objectstorage

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/aws/retry"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// The SDK's default backoff can wait several seconds, which exceeds the callers' timeouts.
const maxRetryBackoff = 200 * time.Millisecond

// Options configures a Bucket.
type Options struct {
	// Endpoint is the URL of an S3-compatible service, or empty for Amazon S3.
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// Bucket reads and writes the objects of one bucket. Each call ends with its context.
type Bucket struct {
	client *s3.Client
	name   string
}

// NewBucket returns a Bucket that signs with the credentials in options and no others. The SDK's
// default chain is not used, because it reads ambient credentials and contacts a metadata address.
func NewBucket(options Options) *Bucket {
	clientOptions := s3.Options{
		Region:      options.Region,
		Credentials: credentials.NewStaticCredentialsProvider(options.AccessKeyID, options.SecretAccessKey, ""),
		Retryer:     retry.AddWithMaxBackoffDelay(retry.NewStandard(), maxRetryBackoff),
		// Many S3-compatible services reject the checksum trailers that the SDK sends by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if options.Endpoint != "" {
		clientOptions.BaseEndpoint = &options.Endpoint
		clientOptions.UsePathStyle = true
	}
	return &Bucket{client: s3.New(clientOptions), name: options.Bucket}
}

// PutObject creates or replaces an object.
func (b *Bucket) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	_, err := b.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: &b.name, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content),
	})
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// GetObject returns the content of an object.
func (b *Bucket) GetObject(ctx context.Context, key string) ([]byte, error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	defer output.Body.Close()
	content, err := io.ReadAll(output.Body)
	if err != nil {
		return nil, fmt.Errorf("read object %s: %w", key, err)
	}
	return content, nil
}

// DeleteObject deletes an object. An absent object is not an error.
func (b *Bucket) DeleteObject(ctx context.Context, key string) error {
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}
