package phoenix

// Latitudes of the east-west lines of the survey grid, one mile apart, from south to north.
const (
	latHunt            = 33.2045
	latRiggs           = 33.2187
	latChandlerHeights = 33.2332
	latOcotillo        = 33.2478
	latQueenCreek      = 33.2622
	latGermann         = 33.2768
	latPecos           = 33.2913
	latChandler        = 33.3058
	latRay             = 33.3204
	latWarner          = 33.3349
	latElliot          = 33.3493
	latGuadalupe       = 33.3638
	latBaseline        = 33.3783
	latSouthern        = 33.3928
	latBroadway        = 33.4073
	latUniversity      = 33.4221
	latBuckeye         = 33.4369
	latVanBuren        = 33.4513
	latMcDowell        = 33.4658
	latThomas          = 33.4803
	latIndianSchool    = 33.4948
	latCamelback       = 33.5093
	latBethanyHome     = 33.5238
	latGlendale        = 33.5384
	latNorthern        = 33.5530
	latDunlap          = 33.5676
	latShea            = 33.5822
	latCactus          = 33.5967
	latThunderbird     = 33.6112
	latGreenway        = 33.6257
	latBell            = 33.6400
	latUnionHills      = 33.6546
	latDeerValley      = 33.6838
	latPinnaclePeak    = 33.6983
	latHappyValley     = 33.7128
	latJomax           = 33.7273
	latDynamite        = 33.7418
	latLoneMountain    = 33.7706
	latCarefree        = 33.7995
)

// Longitudes of the north-south lines of the survey grid, from west to east.
const (
	lngWatson      = -112.5560
	lngVerrado     = -112.5040
	lngJackrabbit  = -112.4785
	lngPerryville  = -112.4610
	lngCitrus      = -112.4440
	lngCotton      = -112.4270
	lngSarival     = -112.4097
	lngEstrella    = -112.3925
	lngBullard     = -112.3753
	lngLitchfield  = -112.3580
	lngDysart      = -112.3410
	lngElMirage    = -112.3240
	lngAvondale    = -112.3065
	lng107thAve    = -112.2895
	lng99thAve     = -112.2723
	lng91stAve     = -112.2550
	lng83rdAve     = -112.2378
	lng75thAve     = -112.2205
	lng67thAve     = -112.2034
	lng59thAve     = -112.1863
	lng51stAve     = -112.1690
	lng43rdAve     = -112.1517
	lng35thAve     = -112.1343
	lng27thAve     = -112.1172
	lng19thAve     = -112.0998
	lng7thAve      = -112.0825
	lngCentral     = -112.0738
	lng7thSt       = -112.0650
	lng16thSt      = -112.0476
	lng24thSt      = -112.0300
	lng32ndSt      = -112.0128
	lng40thSt      = -111.9955
	lng44thSt      = -111.9870
	lng48thSt      = -111.9782
	lng56thSt      = -111.9610
	lng64thSt      = -111.9435
	lngMill        = -111.9400
	lngRural       = -111.9262
	lngMcClintock  = -111.9090
	lngPrice       = -111.8925
	lngDobson      = -111.8760
	lngAlmaSchool  = -111.8590
	lngArizona     = -111.8415
	lngMcQueen     = -111.8240
	lngCooper      = -111.8070
	lngGilbert     = -111.7897
	lngLindsay     = -111.7724
	lngValVista    = -111.7550
	lngGreenfield  = -111.7370
	lngHigley      = -111.7195
	lngRecker      = -111.7025
	lngPower       = -111.6855
	lngSossaman    = -111.6700
	lngHawes       = -111.6530
	lngEllsworth   = -111.6355
	lngCrismon     = -111.6180
	lngSignalButte = -111.6010
	lngMeridian    = -111.5810
	lngIronwood    = -111.5635
	lngIdaho       = -111.5460
)

// Half the spacing of the grid, in degrees.
const (
	halfMileLat = 0.0072
	halfMileLng = 0.0086
)

// gridStreet is a straight street. An east-west one lies on the latitude `axis` between the
// longitudes `from` and `to`; a north-south one is the reverse. A street has one row for each of
// its names and for each side of an obstacle.
type gridStreet struct {
	name           string
	axis, from, to float64
}

// coordinate is a latitude and a longitude.
type coordinate [2]float64
