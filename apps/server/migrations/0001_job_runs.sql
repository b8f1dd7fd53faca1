CREATE TABLE "job_runs" (
	"job_name" text PRIMARY KEY NOT NULL,
	"scheduled_at" timestamp(3) with time zone NOT NULL
);
