title: Tobit
canonOrder: 17
version: 2
source: sword
edition: 'f89717248efb70b9'
summary: A young man, his dog and an angel in disguise set out on a journey.
cover: '6:1'
