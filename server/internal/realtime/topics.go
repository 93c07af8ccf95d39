package realtime

import (
	"fmt"

	"github.com/redis/go-redis/v9"

	"arribo/server/api"
)

// Every client is subscribed to rateTopic.
const rateTopic = "rate"

func formatShipmentTopic(trackingNumber string, language api.Language) string {
	return "shipment:" + trackingNumber + ":" + string(language)
}

// formatChannelPrefix includes the database number, because Redis shares channels between its databases.
func formatChannelPrefix(redisClient *redis.Client) string {
	return fmt.Sprintf("arribo:%d:", redisClient.Options().DB)
}
