source 'https://rubygems.org'

gem 'cocoapods', '~> 1.16'
